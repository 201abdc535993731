<resources>
    <color name="bootsplash_background">#007e70</color>
</resources>
