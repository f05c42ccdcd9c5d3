<resources>
    <string name="app_name">Sidehill</string>
</resources>
