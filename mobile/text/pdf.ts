export const pdfText = {
  unsent: 'This copy includes changes that have not been sent to the office yet.',
  noRows: 'None',
  rowsUnavailable: 'These rows were not on the phone when this copy was made.',
  imageUnavailable: 'This image was not on the phone when this copy was made.',
  emptyValue: '—',
  created: (timestamp: string) => `Copy made with Rowpad on ${timestamp}`,
  failed: 'The PDF could not be made',
  failedHelp: 'Check that the phone has free space, then try again.',
};
