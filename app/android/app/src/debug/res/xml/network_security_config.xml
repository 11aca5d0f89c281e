<?xml version="1.0" encoding="utf-8"?>
<!-- Debug builds only: Metro and a development server speak plain HTTP. -->
<network-security-config>
  <base-config cleartextTrafficPermitted="true"/>
</network-security-config>
