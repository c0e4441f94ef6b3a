<resources>
    <color name="deep_pink">#C2185B</color>
    <color name="navy">#1A1B2E</color>
    <color name="plum">#841B60</color>
</resources>
