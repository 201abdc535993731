<?xml version="1.0" encoding="utf-8"?>
<!-- A development build reaches Metro and the API on the developer's machine. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>
