<resources>
    <color name="screen">#EEF4FB</color>
    <color name="action">#3A66E3</color>
</resources>
