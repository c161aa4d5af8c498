<resources>
    <color name="launch_background">#0C121B</color>
    <color name="accent">#2154D8</color>
</resources>
