<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:rotation="-12">
        <path android:fillColor="#4caf50" android:pathData="M35,36h36a4,4 0,0 1,4 4v17a4,4 0,0 1,-4 4h-36a4,4 0,0 1,-4 -4v-17a4,4 0,0 1,4 -4z" />
    </group>
    <path android:fillColor="#81b0ff" android:pathData="M36,46h38a4,4 0,0 1,4 4v18a4,4 0,0 1,-4 4h-38a4,4 0,0 1,-4 -4v-18a4,4 0,0 1,4 -4z" />
    <path android:fillColor="#1a2332" android:pathData="M48,59a7,7 0,1 0,14 0a7,7 0,1 0,-14 0zM37,59a2,2 0,1 0,4 0a2,2 0,1 0,-4 0zM69,59a2,2 0,1 0,4 0a2,2 0,1 0,-4 0z" />
</vector>
