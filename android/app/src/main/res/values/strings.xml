<resources>
    <string name="app_name">Gigbag</string>
</resources>
