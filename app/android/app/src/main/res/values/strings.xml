<resources>
    <string name="app_name">LiveWind</string>
</resources>
