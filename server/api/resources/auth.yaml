paths:
  /auth/login:
    get:
      operationId: startLogin
      summary: Sends the browser to the company login
      x-roles: [public]
      security: []
      parameters:
        - name: redirectUri
          in: query
          required: true
          description: One of APP_REDIRECT_URIS. It receives `state` and either `code` or `error`.
          schema: {type: string, maxLength: 2000}
        - name: state
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Name'}
        - name: codeChallenge
          in: query
          required: true
          description: The PKCE S256 challenge
          schema: {type: string, pattern: '^[A-Za-z0-9_-]{43}$'}
        - name: prompt
          in: query
          description: Makes the provider ask who is signing in
          schema: {type: string, enum: [login]}
      responses:
        '302':
          description: To the identity provider
          headers:
            Location: {required: true, schema: {type: string}}
  /auth/callback:
    get:
      operationId: finishLogin
      summary: Receives the identity provider's answer
      x-roles: [public]
      security: []
      parameters:
        - name: state
          in: query
          required: true
          schema: {$ref: '#/components/schemas/Id'}
        - name: code
          in: query
          schema: {type: string, maxLength: 8000}
      responses:
        '302':
          description: To the app's redirectUri
          headers:
            Location: {required: true, schema: {type: string}}
  /auth/token:
    post:
      operationId: exchangeCode
      summary: Exchanges the single-use code for a bearer token
      description: >-
        The token lasts 30 days. Any later response may carry its replacement
        in the header X-Renewed-Token.
      x-roles: [public]
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code, codeVerifier]
              properties:
                code: {type: string, maxLength: 200}
                codeVerifier: {type: string, maxLength: 128}
      responses:
        '200':
          description: The token
          content:
            application/json:
              schema:
                type: object
                required: [token]
                properties:
                  token: {type: string}
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Ends the session and clears the push token
      x-roles: [account]
      responses:
        '204': {description: The session has ended}
