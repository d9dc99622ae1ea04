# access: anonymous, another customer, another partner, a suspended partner, the owner in a suspension

listConversations:
  owner: customer
  access: [401, 200, 200, 200, 200]

openConversation:
  owner: customer
  body: { partnerId: $shopId }
  access: [401, 200, 200, 200, 404]

getConversation:
  owner: customer
  parameters: { conversationId: $conversationId }
  access: [401, 404, 404, 404, 200]

listMessages:
  owner: customer
  parameters: { conversationId: $conversationId }
  access: [401, 404, 404, 404, 200]

markConversationRead:
  owner: customer
  parameters: { conversationId: $conversationId }
  body: { sequence: 1 }
  access: [401, 404, 404, 404, 204]

countUnreadMessages:
  owner: customer
  access: [401, 200, 200, 200, 200]

reportContent:
  owner: customer
  body: { target: { type: message, id: $messageId }, reason: spam, details: $messageText }
  access: [401, 404, 404, 404, 204]

blockCorrespondent:
  owner: customer
  parameters: { conversationId: $conversationId }
  access: [401, 404, 404, 404, 204]

unblockCorrespondent:
  owner: customer
  parameters: { conversationId: $conversationId }
  access: [401, 404, 404, 404, 204]

listBlockedConversations:
  owner: customer
  access: [401, 200, 200, 200, 200]
