<resources>
    <color name="screen">#101113</color>
    <color name="action">#7594EB</color>
</resources>
