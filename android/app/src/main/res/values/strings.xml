<resources>
    <string name="app_name">Reference Moodboard</string>
</resources>
