<resources>
    <color name="bootsplash_background">#101A24</color>
</resources>
