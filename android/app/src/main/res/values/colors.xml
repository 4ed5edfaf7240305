<!-- From src/ui/theme.ts. -->
<resources>
    <color name="table">#15110E</color>
    <color name="accent">#E8B257</color>
    <color name="felt">#17402F</color>
</resources>
