<resources>
    <color name="background">#0C0F11</color>
    <color name="accent">#5CC8F5</color>
</resources>
