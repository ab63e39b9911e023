import { logPractice, planPractice } from './practiceActions';

/** The week of the fake clock's default date, which is its Saturday. */
export const WEEK = {
  monday: '2027-01-04',
  tuesday: '2027-01-05',
  wednesday: '2027-01-06',
  thursday: '2027-01-07',
  friday: '2027-01-08',
  saturday: '2027-01-09',
  sunday: '2027-01-10',
};

/** Reviews Monday with `mondayRatings`, plans Wednesday and Friday, and returns the three ids. */
export async function planWeek(context, mondayRatings = { A: 'not' }) {
  return {
    monday: await logPractice(context, WEEK.monday, mondayRatings),
    wednesday: await planPractice(context, WEEK.wednesday),
    friday: await planPractice(context, WEEK.friday),
  };
}
