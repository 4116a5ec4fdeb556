<resources>
    <color name="ground">#101010</color>
    <color name="accent">#70c1b3</color>
</resources>
