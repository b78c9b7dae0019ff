<resources>
    <color name="ink">#121212</color>
    <color name="paper">#FFFFFF</color>
    <color name="sky">#BBDEF0</color>
</resources>
