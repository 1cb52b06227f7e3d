export type InboxServerFrame = {type: 'unread.updated'; unread_count: number};
