# access: anonymous, another customer, another partner, a suspended partner, the owner in a suspension

getHealth:
  owner: anonymous
  access: [200, 200, 200, 200, 200]

getCapabilities:
  owner: anonymous
  access: [200, 200, 200, 200, 200]

getLegalDocument:
  owner: anonymous
  parameters: { documentName: terms }
  access: [200, 200, 200, 200, 200]

signUp:
  owner: anonymous
  body:
    email: aline@example.test
    password: $password
    displayName: Aline
    municipalityCode: '97302'
    language: fr
  access: [201, 201, 201, 201, 201]

signIn:
  owner: anonymous
  body: { email: $email, password: $password }
  access: [200, 200, 200, 200, 200]

signOut:
  owner: customer
  access: [401, 204, 204, 204, 204]

getCurrentUser:
  owner: customer
  access: [401, 200, 200, 200, 200]

updateCurrentUser:
  owner: customer
  body: { displayName: Aline, municipalityCode: '97302', language: fr, lastArea: farm }
  access: [401, 200, 200, 200, 200]

requestSignInCode:
  owner: anonymous
  body: { phoneNumber: '0694203456' }
  access: [202, 202, 202, 202, 202]

signInByPhone:
  owner: anonymous
  body:
    phoneNumber: $signInPhoneNumber
    code: $signInCode
    profile: { displayName: Aline, municipalityCode: '97302', language: fr }
  access: [200, 200, 200, 200, 200]

requestPasswordReset:
  owner: anonymous
  body: { email: $email }
  access: [202, 202, 202, 202, 202]

resetPassword:
  owner: anonymous
  body: { email: $email, code: $resetCode, newPassword: $password }
  access: [200, 200, 200, 200, 200]

requestIdentityCode:
  owner: customer
  access: [401, 403, 403, 403, 202]

changePassword:
  owner: customer
  body: { newPassword: $password, proof: { password: $password } }
  access: [401, 204, 204, 204, 204]

requestPhoneLinkCode:
  owner: customer
  body: { phoneNumber: '0694203456', proof: { password: $password } }
  access: [401, 202, 202, 202, 202]

linkPhone:
  owner: customer
  body: { phoneNumber: $unlinkedPhoneNumber, code: $linkCode }
  access: [401, 403, 403, 403, 200]

unlinkPhone:
  owner: customer
  body: { proof: { password: $password } }
  access: [401, 200, 200, 200, 200]

exportData:
  owner: customer
  access: [401, 200, 200, 200, 200]

listDeletionBlockers:
  owner: customer
  access: [401, 200, 200, 200, 200]

deleteAccount:
  owner: other customer
  body: { proof: { password: $password } }
  access: [401, 204, 204, 204, 204]

uploadPhoto:
  owner: customer
  access: [401, 201, 201, 201, 201]
