<resources>
    <color name="bootsplash_background">#F6F7F9</color>
    <color name="ic_launcher_background">#17364F</color>
</resources>
