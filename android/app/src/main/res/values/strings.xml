<resources>
    <string name="app_name">Crewsquare</string>
</resources>
