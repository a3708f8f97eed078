<resources>
    <color name="bootsplash_background">#11355A</color>
    <color name="launcher_background">#F5A54A</color>
    <color name="window_background">#F5F7FB</color>
    <color name="control_accent">#11355A</color>
</resources>
