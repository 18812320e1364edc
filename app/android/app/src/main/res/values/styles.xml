<resources>
    <style name="AppTheme" parent="Theme.AppCompat.NoActionBar">
        <!-- Also the launch screen's background. -->
        <item name="android:windowBackground">@color/page</item>
        <item name="colorAccent">@color/accent</item>
        <!-- Fields draw their own border. -->
        <item name="android:editTextBackground">@android:color/transparent</item>
        <item name="editTextBackground">@android:color/transparent</item>
    </style>
</resources>
