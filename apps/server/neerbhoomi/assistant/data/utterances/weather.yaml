en: |
  Will it rain?
  will it rain tomorrow
  what is the weather today
  how is the weather this week
  is any rain coming in the next few days
  how much rain is expected on Sunday
  how much did it rain yesterday
  how hot will it get
  what will the temperature be tonight
  is a storm coming
  how strong is the wind today
  what is the humidity
  will there be frost tonight
  how do I protect potato from frost
  is there a chance of hail
  when will the monsoon arrive
  will it be cloudy or sunny
  when will the rain stop
  is there any heat wave warning
  will there be fog in the morning
  give me the forecast
  any cyclone alert for us
  weather
  farmer asked query on weather
  asking about weather forecast
  weather information for next five days
  weather report of Hisar district
  information regarding weather condition in block
  wether information
  whether forcast for my village
  want to know about rainfall in coming days
  rain fall possibility in Nashik
  tell me about climate condition
  query related to monsoon forecast
  frost management in mustard crop
  how to save crop from cold wave
  protection of vegetables from cold and fog
  asked about weather details for Thanjavur
  today weather update
  measures against high temperature in wheat
  weather related query
  farmer needs information about weather
  weather forecast of tehsil Bilara in district Jodhpur
  any chance of rainfall
  information about rain
  current weather
  how much rain fell last week
  crop protection from frost in pea
  flood water is standing after heavy rain what to do
  I plan to thresh on Monday will the weather stay dry
  rain forecast before I start sowing
  weather for the coming week as I need to apply fertilizer
  is the weather clear for drying the produce
  is it going to be hot this week
  will it get colder
  is it going to rain
  rain tomorrow
  any weather warning
  will the sky clear up
  how long will the dry spell last
hi_latn: |
  mausam ki jankari
  mosam kaisa rahega
  aaj ka mausam batao
  kal barish hogi kya
  barish kab tak hogi
  agle 5 din ka mousam
  varsha ki sambhavna hai kya
  pani barsega kya
  pani kab girega
  tapman kitna rahega
  pala padega kya
  aalu ko pale se kaise bachaye
  thand se fasal ka bachav
  aandhi toofan aane wala hai kya
  monsoon kab aayega
  jile me mausam ke bare me bataye
  ole girne ki sambhavna
  hawa kitni tez chalegi
  mausam
  barsat kab hogi
  badal rahenge kya
  sardi kitni padegi
  katai karni hai mausam kaisa rahega
  buvai karni hai barish kab hogi
  pani lagana hai mausam saaf rahega kya
  garmi kitni rahegi
  aage mausam kaisa hai
  barish ka alert hai kya
  mausam kharab hoga kya
hi: |
  क्या बारिश होगी?
  आज मौसम कैसा रहेगा
  कल बारिश होगी क्या
  इस हफ्ते का मौसम बताओ
  परसों कितना पानी बरसेगा
  अगले तीन दिन में वर्षा की संभावना है क्या
  रात का तापमान कितना रहेगा
  पाला पड़ने का खतरा है क्या
  सरसों को पाले से कैसे बचाएँ
  आँधी या ओले तो नहीं आएँगे
  हवा कितनी तेज़ चलेगी
  मानसून कब आएगा
  गर्मी कितनी पड़ेगी लू चलेगी क्या
  धूप निकलेगी या बादल रहेंगे
  कोहरा और ठंड कब तक रहेगी
  कल कितनी बरसात हुई
  मौसम की जानकारी चाहिए
  मौसम
  आज पानी गिरेगा क्या
  तूफान की कोई चेतावनी है
  फसल काटनी है अगले दिनों मौसम साफ रहेगा क्या
  आगे मौसम खराब तो नहीं होगा
  बारिश कब रुकेगी
  क्या आज रात ओस या पाला गिरेगा
  इस हफ्ते झड़ी लगेगी क्या
  मावठ होगी क्या
  दिन में कितनी गर्मी रहेगी
ta: |
  மழை வருமா?
  இன்று வானிலை எப்படி இருக்கும்
  நாளைக்கு மழை பெய்யுமா
  இந்த வாரம் வானிலை நிலவரம் சொல்லுங்கள்
  அடுத்த மூன்று நாட்களில் மழைக்கு வாய்ப்பு உண்டா
  வெப்பநிலை எவ்வளவு இருக்கும்
  வெயில் அதிகமாக இருக்குமா
  புயல் எச்சரிக்கை இருக்கிறதா
  காற்று பலமாக வீசுமா
  பருவமழை எப்போது தொடங்கும்
  பனி பெய்யுமா
  பனியிலிருந்து பயிரை எப்படிக் காப்பது
  நேற்று எவ்வளவு மழை பெய்தது
  மழை எப்போ நிற்கும்
  வானிலை அறிக்கை வேண்டும்
  வானிலை
  குளிர் அதிகமாகுமா
  மேகமூட்டமாக இருக்குமா
  அறுவடை செய்யணும் மழை வருமா
  விதைக்கணும் வானிலை எப்படி
  இன்னைக்கு தூறல் இருக்குமா
  வெயில் எத்தனை டிகிரி
  இடி மின்னல் வருமா
  காற்றழுத்தத் தாழ்வு இருக்கா
  அடுத்த வாரம் மழை உண்டா
  வானம் வெளுக்குமா
  சூறைக் காத்து அடிக்குமா வாழை சாயுமா
ta_latn: |
  naalaikku mazhai varuma
  innaiku weather eppadi
  vaanilai nilavaram sollunga
  indha vaaram malai peyyuma
  veyil adhigama irukkuma
  puyal varudha
  kaathu balama adikkuma
  mazhai eppo varum
  climate epdi irukkum
  mazha varuma
  temperature evlo
  innaiku veyil eppadi
