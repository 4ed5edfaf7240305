<resources>
    <string name="app_name">DiceRoller</string>
</resources>
