const withAndroidXmlResource = require('./withAndroidXmlResource');

const NETWORK_SECURITY_CONFIG = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false">
    <trust-anchors>
      <certificates src="system" />
      <certificates src="user" />
    </trust-anchors>
  </base-config>
</network-security-config>
`;

/** Refuses plain HTTP on Android, and trusts a connector's CA once the user has installed it. */
module.exports = function withNetworkSecurity(config) {
  return withAndroidXmlResource(config, {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security_config',
    xml: NETWORK_SECURITY_CONFIG,
  });
};
