<resources>
    <string name="app_name">Whistlemark</string>
</resources>
