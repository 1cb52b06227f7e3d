export type CommentServerFrame = {type: 'comment.removed'; id: string};
