en: |
  No
  no thanks
  nope
  no that is wrong
  do not save it
  cancel
  no I do not see that
  not really
  no it does not
  never mind
  no two hours
  no it was yesterday
hi_latn: |
  nahi
  nahin ji
  ji nahi
  mat karo
  rehne do
  nahi aisa nahi hai
  galat hai
hi: |
  नहीं
  जी नहीं
  ना
  मत लिखो
  रहने दो
  नहीं ऐसा नहीं है
  गलत है
  नहीं दो घंटे
ta: |
  இல்லை
  இல்ல
  வேண்டாம்
  இல்லைங்க
  அப்படி இல்லை
  தவறு
  பதிவு செய்ய வேண்டாம்
  இல்லை இரண்டு மணி நேரம்
ta_latn: |
  illa
  illai
  vendam
  venaam
  appadi illa
