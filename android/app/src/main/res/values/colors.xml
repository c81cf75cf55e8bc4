<resources>
    <color name="accent">#274DD3</color>
    <color name="screen_background">#F5F5F5</color>
</resources>
