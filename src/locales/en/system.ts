export const system = {
  notificationChannel: 'Account activity',
  crash: {
    title: 'Something went wrong',
    description:
      'Florin had to stop. If you were sending money, check your activity before you try again.',
    restart: 'Reopen Florin',
  },
};
