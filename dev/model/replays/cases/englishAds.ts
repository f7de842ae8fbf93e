import type { Ad } from './ad';

// Fictional and model-written.

export const MEAL_KITS: Ad = {
  title: 'Recipe Developer',
  company: 'Rodfrugt Meal Kits',
  contactPerson: 'Anders Vinge',
  text: `Recipe Developer, vegetarian range

About us
Rodfrugt Meal Kits delivers dinner to 18,000 households a week. We buy whole harvests from 30 organic farms, so our recipes follow the field: when the celeriac comes in, we need five good ways to cook it. Our vegetarian box is now our fastest-growing product, and this autumn we are taking it from three dinners a week to five. We believe in honesty, curiosity and good taste.

The job
You will join two other developers in our test kitchen in Valby.
- Create and test vegetarian recipes that a tired parent can cook in 30 minutes
- Cost each recipe against a fixed price per portion
- Write clear step-by-step instructions
- Work with purchasing to use surplus produce
- Keep allergen data correct

What you bring
* Trained chef with at least five years in professional kitchens
* Strong seasonal, plant-based cooking
* Experience of recipe development and costing
* Precise recipe writing in English
* Knowledge of allergens and food safety
* Experience with nutrition calculation or food styling is a plus

We offer daytime hours, a pension and a free box every week. For further information, write to Anders Vinge at jobs@example.com.`,
};

export const HOSPICE: Ad = {
  title: 'Infrastructure Engineer',
  company: 'Thornbeck Hospice',
  contactPerson: null,
  text: `Infrastructure Engineer

Thornbeck Hospice cares for 2,000 people a year, most of them in their own homes. Our community nurses read and update patient records at the bedside, so a laptop that will not sign in means a visit without notes. We also run 19 charity shops. This year we are replacing every nurse's laptop and moving device management to the cloud.

You will be one of four in IT and report to the Head of Digital.

Responsibilities:
- Administer Microsoft 365, identity and our virtual servers
- Deliver the endpoint management project
- Own backup and disaster recovery testing
- Act as the escalation point for the service desk
- Support our yearly security certification

Requirements:
* Three or more years in a systems administration or infrastructure role
* Hands-on experience of Intune, Entra ID and multi-factor authentication
* Windows Server and virtualisation
* Automation with PowerShell
* Able to explain technical matters to clinical staff and volunteers
* Azure certification and knowledge of SystmOne are desirable

We offer 27 days of leave, hybrid working and free parking. We are an equal opportunities employer. The closing date is 29 January.`,
};
