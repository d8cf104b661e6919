en: |
  Which schemes can I get?
  how do I apply for PM Kisan
  my PM Kisan money has not come
  when is the next instalment
  how do I do the e-KYC
  who is eligible for crop insurance
  how do I claim insurance for flood damage
  how can I get a Kisan Credit Card
  I need a crop loan
  is there a subsidy for drip irrigation
  how do I get a solar pump from the government
  how do I get a soil health card
  is there any subsidy on tractors
  what help does the government give small farmers
  is there a pension for farmers
  which documents do I need to register
  will I get compensation for crop loss
  farmer asked about PM Kisan Samman Nidhi status
  information regarding pradhan mantri fasal bima yojana
  beneficiary status check
  installment not received in bank account
  aadhaar correction in application
  land seeding problem in portal
  new farmer registration process
  asked about subsidy on farm machinery
  subsidy for seeds and fertilizer
  govt scheme information
  KCC loan interest rate
  loan waiver information
  premium and last date of crop insurance for paddy
  subsidy for borewell and farm pond
  application pending at state level
  sprinkler set subsidey
  polyhouse and fencing scheme
  PM kisan helpline number
  information about state government yojna
  What is PM-KISAN?
  Crop insurance
  Kisan Credit Card
  Who is eligible?
  How do I register?
  how do I apply
  what is the helpline number
  the six thousand rupees have not been credited
  payment status
  information about PM KUSUM
  maandhan pension yojana
  how to register for selling at the procurement centre
  farmer ID registration
  subsidy related query
  asked about schemes of agriculture department
  grant for cold storage
  financial assistance for orchard
  how to get free seed minikit
  crop damage relief fund
  bank account seeding for DBT
  is there a subsidy on zinc sulphate
  subsidy on pesticides
  subsidy for vermicompost unit
  subsidy for banana plantation
hi_latn: |
  pm kisan ki kist kab aayegi
  samman nidhi ka paisa nahi aaya
  fasal bima kaise karaye
  bima claim kaise milega
  kisan credit card kaise banega
  drip par subsidy kitni hai
  solar pump yojana ki jankari
  krishi yantra par anudan
  sarkari yojna ke bare me bataye
  karj mafi ki jankari
  ekyc kaise kare
  panjikaran kaise hoga
  fasal nuksan ka muavja
  loan lena hai kya kare
  kist ka status batao
  yojana ka labh kaise milega
  avedan kaise kare
  subsidy kab milegi
  kcc par byaj kitna hai
  anudan par dawa kaise milegi
  khad par subsidy milti hai kya
  anudan wala beej kab aayega
  diggi nirman yojana
  pipeline anudan yojna me avedan
  kisan karj mafi yojna
  mandhan yojna me panjiyan
  bhavantar yojana ki jankari
  6000 wala paisa kab milega
  mera 2000 rupya ruk gaya
  dhan kharid panjiyan kaise hoga
  mitti card kahan banta hai
hi: |
  कौन सी योजनाएँ मिल सकती हैं?
  पीएम किसान की किस्त कब आएगी
  सम्मान निधि का पैसा खाते में नहीं आया
  फसल बीमा के लिए आवेदन कैसे करें
  ओले से नुकसान का मुआवज़ा कैसे मिलेगा
  किसान क्रेडिट कार्ड कैसे बनवाएँ
  ड्रिप सिंचाई पर कितनी सब्सिडी है
  सोलर पंप योजना में कौन पात्र है
  मृदा स्वास्थ्य कार्ड कहाँ बनता है
  खेती के लिए कर्ज़ कैसे लें
  ट्रैक्टर पर सरकारी अनुदान मिलता है क्या
  ई केवाईसी कैसे करूँ
  पीएम किसान योजना क्या है?
  फसल बीमा
  किसान क्रेडिट कार्ड
  कौन पात्र है?
  आवेदन कैसे करें?
  सरकार से क्या मदद मिलेगी
  कौन से कागज़ लगेंगे
  क्या बीज पर अनुदान मिलेगा
  किसानों को किन योजनाओं का लाभ मिलता है
  दो हज़ार रुपये कब आएँगे
  केसीसी पर ब्याज कितना है
  सरकारी मदद कैसे मिलेगी
  तारबंदी पर अनुदान
ta: |
  என்னென்ன திட்டங்கள் கிடைக்கும்?
  பிஎம் கிசான் பணம் எப்போது வரும்
  தவணைத் தொகை கணக்கில் வரவில்லை
  பயிர்க் காப்பீட்டுக்கு எப்படி விண்ணப்பிப்பது
  வெள்ள சேதத்துக்கு இழப்பீடு கிடைக்குமா
  கிசான் கடன் அட்டை எப்படி வாங்குவது
  சொட்டு நீர்ப் பாசனத்துக்கு மானியம் உண்டா
  சோலார் பம்ப் திட்டத்துக்கு யார் தகுதி
  மண் வள அட்டை எங்கே கிடைக்கும்
  பயிர்க் கடன் வேண்டும்
  அரசு உதவி ஏதாவது இருக்கா
  பிஎம் கிசான் திட்டம் என்றால் என்ன?
  பயிர்க் காப்பீடு
  கிசான் கடன் அட்டை
  யாருக்குத் தகுதி உண்டு?
  எப்படி விண்ணப்பிப்பது?
  என்ன ஆவணங்கள் தேவை
  வறட்சி நிவாரணம் எப்போது கிடைக்கும்
  விதைக்கு மானியம் உண்டா
  இரண்டாயிரம் ரூபாய் எப்போ வரும்
  இலவச மின் இணைப்புக்கு எப்படி பதிவது
  நகை இல்லாமல் கடன் கிடைக்குமா
ta_latn: |
  pm kisan panam eppo varum
  payir kaapeedu eppadi apply pannanum
  sottu neer maaniyam kidaikkuma
  vivasaya kadan eppadi vaanguradhu
  solar pump thittam pathi sollunga
  arasu maniyam enna irukku
  insurance panam varala
