<resources>
    <color name="window_background">#0C1626</color>
    <color name="control_accent">#F5A54A</color>
</resources>
