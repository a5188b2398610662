<resources>
    <string name="app_name">Fourply</string>
</resources>
