<resources>
    <color name="page">#0F1113</color>
    <color name="brand">#89C6CD</color>
</resources>
