/** The Crewsquare server's registration with the dev identity provider. */
const OIDC_CLIENT = {id: 'crewsquare', secret: 'development-only'};

module.exports = {OIDC_CLIENT};
