<resources>
    <string name="app_name">Polyhedral Dice</string>
</resources>
