<resources>
    <string name="app_name">Unblot</string>
</resources>
