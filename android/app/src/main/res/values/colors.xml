<resources>
    <color name="background">#F6F4EE</color>
    <color name="accent">#00689B</color>
    <color name="ic_launcher_background">#0C0F11</color>
</resources>
