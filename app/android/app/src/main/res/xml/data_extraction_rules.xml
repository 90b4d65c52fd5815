<!-- Since Android 12, allowBackup does not cover transfers to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="database" />
        <exclude domain="file" />
        <exclude domain="sharedpref" />
    </device-transfer>
</data-extraction-rules>
