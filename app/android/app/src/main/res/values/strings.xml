<resources>
    <string name="app_name" translatable="false">Live Wind</string>
</resources>
