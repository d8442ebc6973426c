export { HistoryEntryScreen as default } from '../../../features/history/history-entry-screen';
