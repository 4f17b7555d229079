<resources>
    <string name="app_name">Florin</string>
</resources>
