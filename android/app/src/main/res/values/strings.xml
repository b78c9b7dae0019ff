<resources>
    <string name="app_name">Tour Partner</string>
</resources>
