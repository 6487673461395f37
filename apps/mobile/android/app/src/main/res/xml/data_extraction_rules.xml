<!-- From Android 12, allowBackup does not cover device transfer. Pairing tokens are encrypted with
     a key that never leaves the device, so transferred hosts could not connect. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="root" path="." />
        <exclude domain="file" path="." />
        <exclude domain="database" path="." />
        <exclude domain="sharedpref" path="." />
    </device-transfer>
</data-extraction-rules>
