<resources>
    <string name="app_name">Board Game Money</string>
</resources>
