<resources>
    <color name="page">#FAF7F3</color>
    <color name="brand">#0E5F72</color>
    <color name="launcher_background">#0E5F72</color>
</resources>
