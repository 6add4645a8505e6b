openapi: 3.0.3
info:
  title: Offhand API
  version: 1.0.0
  description: Accounts and task sharing for the Offhand app.
paths:
  /auth/refresh:
    post:
      operationId: refreshSession
      description: Extend the session and issue a new token for it.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionToken'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /auth/request:
    post:
      operationId: requestSignInCode
      description: Send a sign-in code. The response is the same for known and unknown
        identifiers.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `phone_sign_in_unavailable`, `validation_failed`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Revoke the session, with its tokens, sockets and push token.
      tags:
      - auth
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Exchange a code for a session token. The first sign-in creates
        the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/VerifyCodeRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SessionToken'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `code_incorrect`, `code_expired`, `code_attempts_exceeded`,
            `validation_failed`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /health:
    get:
      operationId: getHealth
      description: Check that the server can query its database.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`service_unavailable`'
  /shares:
    get:
      operationId: listShares
      description: List the sent and received shares that changed after `since`, oldest
        change first.
      parameters:
      - in: query
        name: since
        schema:
          type: string
          minLength: 1
          pattern: ^[0-9]{1,18}$
        description: The previous response's `cursor`. Omit it to start from the beginning.
      tags:
      - shares
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharePage'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
    post:
      operationId: createShare
      description: Send a task. Repeating an `id` returns the current share with 200
        and sends no push.
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CreateShareRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Share'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Share'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `recipient_is_sender`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`recipient_not_found`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`share_id_conflict`, `too_many_pending_shares`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /shares/{shareId}:
    patch:
      operationId: updateShare
      description: Change the status, or as the sender edit an open share.
      parameters:
      - in: path
        name: shareId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateShareRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Share'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`wrong_role`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`, `recipient_not_found`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`wrong_state`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /shares/{shareId}/remind:
    post:
      operationId: remindRecipient
      description: Notify the recipient of an open share again, at most once an hour.
      parameters:
      - in: path
        name: shareId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shares
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Share'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '403':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`wrong_role`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`, `recipient_not_found`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`wrong_state`, `remind_too_soon`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/match:
    post:
      operationId: matchUsers
      description: Find accounts by identifier. Unknown and invalid identifiers are
        omitted.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchUsersRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserMatchList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me:
    get:
      operationId: getCurrentUser
      description: Return the signed-in user's profile.
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
    patch:
      operationId: updateCurrentUser
      description: Set the display name.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UpdateUserRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
    delete:
      operationId: deleteAccount
      description: Close the user's open shares, revoke every session and erase personal
        data.
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me/blocks:
    get:
      operationId: listBlocks
      description: List the blocked users, newest first.
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockList'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me/blocks/{userId}:
    put:
      operationId: blockUser
      description: Block a sender and decline their pending shares.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
    delete:
      operationId: unblockUser
      description: Remove a block, if there is one.
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me/exports:
    post:
      operationId: requestDataExport
      description: Start an export of the account's data.
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '429':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`rate_limited`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me/exports/{exportId}:
    get:
      operationId: getDataExport
      description: Return an export's status.
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DataExport'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me/exports/{exportId}/file:
    get:
      operationId: downloadDataExport
      description: Download a ready export, within 24 hours of its request.
      parameters:
      - in: path
        name: exportId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountData'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_found`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`export_not_ready`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me/other-sessions:
    delete:
      operationId: signOutOtherSessions
      description: Revoke every session of the user except the current one.
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
  /users/me/push-token:
    put:
      operationId: setPushToken
      description: Attach the device's push token to the current session.
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`malformed_request`, `validation_failed`'
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_authenticated`'
        '406':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`not_acceptable`'
        '413':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`body_too_large`'
        '415':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`unsupported_media_type`'
        '500':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
          description: '`server_error`'
components:
  schemas:
    AccountData:
      type: object
      description: The content of an export file.
      properties:
        version:
          type: integer
        exportedAt:
          type: string
          format: date-time
        accountCreatedAt:
          type: string
          format: date-time
        user:
          $ref: '#/components/schemas/User'
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/ExportedSession'
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/Block'
        shares:
          type: array
          items:
            $ref: '#/components/schemas/Share'
      required:
      - accountCreatedAt
      - blocks
      - exportedAt
      - sessions
      - shares
      - user
      - version
    Block:
      type: object
      properties:
        userId:
          type: string
          format: uuid
        displayName:
          type: string
          nullable: true
          description: Null until the user sets a name, and after account deletion.
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - displayName
      - userId
    BlockList:
      type: object
      properties:
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/Block'
      required:
      - blocks
    CreateShareRequest:
      type: object
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        note:
          type: string
          maxLength: 10000
        dueAt:
          type: string
          format: date-time
          nullable: true
          description: An instant if `hasTime` is true; otherwise midnight UTC of
            the calendar day.
        hasTime:
          type: boolean
        reminderOn:
          type: boolean
        id:
          type: string
          format: uuid
        toUserId:
          type: string
          format: uuid
      required:
      - id
      - title
      - toUserId
    DataExport:
      type: object
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/DataExportStatus'
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - expiresAt
      - id
      - status
    DataExportStatus:
      enum:
      - pending
      - ready
      type: string
    Error:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ErrorCode'
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
          description: Messages by request field, with `validation_failed`.
      required:
      - code
      - message
    ErrorCode:
      enum:
      - malformed_request
      - validation_failed
      - phone_sign_in_unavailable
      - code_incorrect
      - code_expired
      - code_attempts_exceeded
      - recipient_is_sender
      - not_authenticated
      - wrong_role
      - not_found
      - recipient_not_found
      - method_not_allowed
      - not_acceptable
      - wrong_state
      - share_id_conflict
      - too_many_pending_shares
      - remind_too_soon
      - export_not_ready
      - body_too_large
      - unsupported_media_type
      - rate_limited
      - server_error
      - service_unavailable
      type: string
    ExportedSession:
      type: object
      properties:
        pushPlatform:
          type: string
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
      required:
      - createdAt
      - expiresAt
      - pushPlatform
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    LiveAuthenticationRequest:
      type: object
      description: The client's first message on the WebSocket at /ws.
      properties:
        token:
          type: string
          minLength: 1
      required:
      - token
    LiveEvent:
      type: object
      description: 'A server message on the WebSocket at /ws. Either type means: fetch
        shares by cursor.'
      properties:
        type:
          $ref: '#/components/schemas/LiveEventType'
      required:
      - type
    LiveEventType:
      enum:
      - ready
      - shares_changed
      type: string
    MatchUsersRequest:
      type: object
      properties:
        identifiers:
          type: array
          items:
            type: string
            maxLength: 254
          maxItems: 20
      required:
      - identifiers
    PushPayload:
      type: object
      description: The data of a push. `shareId` and `revision` together identify
        the event.
      properties:
        shareId:
          type: string
          format: uuid
        event:
          $ref: '#/components/schemas/ShareEvent'
        revision:
          type: integer
          description: The share's revision after the event.
        title:
          type: string
          description: The notification's title, which names the actor.
        body:
          type: string
          description: The share's title.
      required:
      - body
      - event
      - revision
      - shareId
      - title
    PushPlatform:
      enum:
      - ios
      - android
      type: string
    PushTokenRequest:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/PushPlatform'
        token:
          type: string
          minLength: 1
          maxLength: 512
      required:
      - platform
      - token
    SessionToken:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    Share:
      type: object
      properties:
        id:
          type: string
          format: uuid
        fromUserId:
          type: string
          format: uuid
        fromDisplayName:
          type: string
          nullable: true
          description: Null until the user sets a name, and after account deletion.
        toUserId:
          type: string
          format: uuid
        toDisplayName:
          type: string
          nullable: true
          description: Null until the user sets a name, and after account deletion.
        title:
          type: string
        note:
          type: string
          description: Empty if the task has no note.
        dueAt:
          type: string
          format: date-time
          nullable: true
          description: An instant if `hasTime` is true; otherwise midnight UTC of
            the calendar day.
        hasTime:
          type: boolean
        reminderOn:
          type: boolean
        status:
          $ref: '#/components/schemas/ShareStatus'
        revision:
          type: integer
          description: Starts at 1 and grows by 1 with every change.
        remindedAt:
          type: string
          format: date-time
          nullable: true
          description: The time of the sender's last Remind.
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - createdAt
      - dueAt
      - fromDisplayName
      - fromUserId
      - hasTime
      - id
      - note
      - remindedAt
      - reminderOn
      - revision
      - status
      - title
      - toDisplayName
      - toUserId
      - updatedAt
    ShareEvent:
      enum:
      - created
      - accepted
      - declined
      - done
      - reopened
      - cancelled
      - reminded
      type: string
    SharePage:
      type: object
      properties:
        shares:
          type: array
          items:
            $ref: '#/components/schemas/Share'
        cursor:
          type: string
          description: Opaque, and valid for this account only.
        hasMore:
          type: boolean
      required:
      - cursor
      - hasMore
      - shares
    ShareStatus:
      enum:
      - pending
      - accepted
      - declined
      - done
      - cancelled
      type: string
    ShareTargetStatus:
      enum:
      - accepted
      - cancelled
      - declined
      - done
      type: string
    SignInCodeRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          description: An e-mail address or an E.164 phone number.
          maxLength: 254
      required:
      - identifier
    UpdateShareRequest:
      type: object
      description: Either `status` alone, or one or more of the other fields.
      properties:
        title:
          type: string
          minLength: 1
          maxLength: 200
        note:
          type: string
          maxLength: 10000
        dueAt:
          type: string
          format: date-time
          nullable: true
          description: An instant if `hasTime` is true; otherwise midnight UTC of
            the calendar day.
        hasTime:
          type: boolean
        reminderOn:
          type: boolean
        status:
          $ref: '#/components/schemas/ShareTargetStatus'
    UpdateUserRequest:
      type: object
      properties:
        displayName:
          type: string
          minLength: 1
          maxLength: 80
      required:
      - displayName
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
          nullable: true
          description: Null until the user sets a name, and after account deletion.
        email:
          type: string
          nullable: true
        phone:
          type: string
          nullable: true
      required:
      - displayName
      - email
      - id
      - phone
    UserMatch:
      type: object
      properties:
        identifier:
          type: string
          description: Exactly as it was sent.
        userId:
          type: string
          format: uuid
      required:
      - identifier
      - userId
    UserMatchList:
      type: object
      properties:
        matches:
          type: array
          items:
            $ref: '#/components/schemas/UserMatch'
      required:
      - matches
    VerifyCodeRequest:
      type: object
      properties:
        identifier:
          type: string
          minLength: 1
          description: An e-mail address or an E.164 phone number.
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - identifier
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
