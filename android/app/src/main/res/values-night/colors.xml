<resources>
    <color name="accent">#8FA8FF</color>
    <color name="screen_background">#0A0A0A</color>
</resources>
