export const invite = {
  title: 'Invite friends',
  headline: '{{months}} months of Premium for every friend',
  copyCode: 'Copy your code, {{code}}',
  share: 'Share my code',
  shareMessage:
    'I use Florin, a free account and card that opens in minutes. Sign up with my code: {{code}}',
  shareFailed: "Sharing didn't work. Copy your code instead.",
  friends: 'Your friends',
  monthsEarned: '{{months}} months earned',
  unnamedFriend: 'A friend',
  joinedOn: 'Joined {{date}}',
  signedUpOn: 'Signed up {{date}}',
  statuses: {
    signed_up: 'Verifying',
    qualified: 'Approved',
    rewarded: '+{{months}} months',
    void: 'No reward',
  },
  steps: {
    title: 'How it works',
    share: 'Share your code',
    shareHint: 'With as many friends as you like',
    signUp: 'Your friend signs up',
    signUpHint: 'They enter your code and verify their ID',
    reward: 'You get {{months}} months of Premium',
    rewardHint: 'As soon as their account is open',
  },
  addCode: {
    heading: 'Did a friend invite you?',
    description:
      'Add their code before your account is open, and they get free months of Premium.',
    label: 'Referral code',
    submit: 'Add code',
    addedTitle: 'Code added',
    addedDescription:
      'Your friend gets their reward once your account is open.',
  },
};
