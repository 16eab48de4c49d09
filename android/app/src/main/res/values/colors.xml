<resources>
    <color name="navy">#0B1F36</color>
    <color name="accent">#8EB021</color>
</resources>
