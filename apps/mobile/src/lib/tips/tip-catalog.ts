export type Tip = { title: string; text: string };

/** In the order of rotation, which alternates between topics. */
export const TIPS = [
  { title: "Start with a verb", text: "“Call the garage” is easier to begin than “Car”." },
  {
    title: "Do the tiny ones now",
    text: "If it takes less time to do than to schedule, do it and swipe it away.",
  },
  {
    title: "Give today three things",
    text: "Pick the three that would make it a good day, and drag them to the top.",
  },
  {
    title: "Deferred it three times?",
    text: "It is too big, too vague or not yours. Split it, rename it or let it go.",
  },
  {
    title: "Collect first, decide later",
    text: "Pull down to ∞ and empty your head. Sorting is quicker once it is all written down.",
  },
  {
    title: "Keep dates honest",
    text: "Give a task a date only if you mean it. Then red still means something.",
  },
  {
    title: "Find the first step",
    text: "Stuck on “Do the taxes”? Add one subtask you can finish now: “Find last year’s return”.",
  },
  {
    title: "Say what done looks like",
    text: "When you delegate, ask for a result and a day: “Table for six booked by Friday”.",
  },
  {
    title: "Ring when you can act",
    text: "Set the reminder for when you will be near the shop, not for when it closes.",
  },
  {
    title: "Try five minutes",
    text: "Promise yourself you can stop after five. Starting is usually the hardest part.",
  },
  {
    title: "Someday is an answer",
    text: "A good idea with no deadline is safe in Someday, and out of today’s way.",
  },
  {
    title: "Batch the similar ones",
    text: "Drag your calls together and make them in one sitting. Errands too.",
  },
  {
    title: "Leave room for surprises",
    text: "Plan a little over half of your day. The rest tends to fill itself.",
  },
  {
    title: "Put it in the note",
    text: "Add the phone number or the link now, so that you can start without a search.",
  },
  {
    title: "Deleting is progress",
    text: "If you wouldn’t add it today, you don’t have to keep it.",
  },
  {
    title: "Choose tomorrow tonight",
    text: "End the day by picking tomorrow’s first task. The morning then needs no decision.",
  },
  {
    title: "Let routines repeat",
    text: "Typed the same task twice this month? Give it a repeat and stop remembering it.",
  },
  {
    title: "Guard your best hour",
    text: "Notice when you think most clearly, and spend that hour on the hardest task.",
  },
  {
    title: "Schedule the start",
    text: "A report due on Friday belongs on Tuesday, when there is still time to write it.",
  },
  {
    title: "Finish before you begin",
    text: "One finished task helps more than three that are nearly there.",
  },
  {
    title: "Unblock others first",
    text: "If someone is waiting for your answer, send it early. They can work while you do.",
  },
  {
    title: "Overdue is only a question",
    text: "It asks: today, another day or never? Any of the three is a good answer.",
  },
  {
    title: "Tie it to a habit",
    text: "“Stretch while the coffee brews” happens more often than “Stretch”.",
  },
  { title: "Make a rough version", text: "A clumsy first draft can be fixed. A blank page can’t." },
  {
    title: "Ask early",
    text: "Delegate as soon as you know. A week’s notice is a favor; an hour’s is an emergency.",
  },
  {
    title: "Look ahead once a week",
    text: "Take ten minutes to read the whole list, Someday too. Move what has changed.",
  },
  {
    title: "Write the distraction down",
    text: "When a thought interrupts you, add it to the list and go back to what you were doing.",
  },
  {
    title: "Leave yourself a way in",
    text: "Before you stop, note the very next step. Tomorrow you can pick up in seconds.",
  },
  {
    title: "Don’t miss twice",
    text: "One skipped day changes little. Do something small the next day and carry on.",
  },
  {
    title: "See how far you’ve come",
    text: "On a slow day, scroll through History. You have done more than you remember.",
  },
] as const satisfies readonly Tip[];
