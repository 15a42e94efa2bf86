export const REACTION_LOOKS = {
  like: { verb: 'Like', done: 'Liked', icon: 'thumbs-up-outline', chosenIcon: 'thumbs-up' },
  dislike: {
    verb: 'Dislike',
    done: 'Disliked',
    icon: 'thumbs-down-outline',
    chosenIcon: 'thumbs-down',
  },
  hide: { verb: 'Hide', done: 'Hidden', icon: 'eye-off-outline', chosenIcon: 'eye-off' },
} as const;
