<resources>
    <color name="ground">#ecf0f1</color>
    <color name="accent">#247ba0</color>
    <color name="icon_ground">#ecf0f1</color>
</resources>
