<!--
  A new phone gets the history and settings, and nothing else. The keychain's file would arrive
  without its key, and the install ID could then be neither read nor replaced.
-->
<data-extraction-rules>
    <device-transfer>
        <include domain="file" path="mmkv" />
    </device-transfer>
</data-extraction-rules>
