- code: north_west
  name: {en: the north-western plains, hi: उत्तर-पश्चिमी मैदान, ta: வடமேற்குச் சமவெளி}
  states: [Punjab, Haryana, Delhi, Chandigarh, Rajasthan]
- code: gangetic
  name: {en: Uttar Pradesh and Bihar, hi: उत्तर प्रदेश और बिहार, ta: உத்தரப் பிரதேசம் மற்றும் பீகார்}
  states: [Uttar Pradesh, Bihar]
- code: hills
  name: {en: the northern hills, hi: उत्तरी पहाड़ी क्षेत्र, ta: வடக்கு மலைப்பகுதி}
  states: [Himachal Pradesh, Uttarakhand, Jammu and Kashmir, Ladakh]
- code: east
  name: {en: eastern India, hi: पूर्वी भारत, ta: கிழக்கு இந்தியா}
  states: [West Bengal, Odisha, Jharkhand]
- code: north_east
  name: {en: the north-east, hi: पूर्वोत्तर भारत, ta: வடகிழக்கு இந்தியா}
  states: [Assam, Arunachal Pradesh, Manipur, Meghalaya, Mizoram, Nagaland, Sikkim, Tripura]
- code: central
  name: {en: central India, hi: मध्य भारत, ta: மத்திய இந்தியா}
  states: [Madhya Pradesh, Chhattisgarh]
- code: west
  name: {en: western India, hi: पश्चिमी भारत, ta: மேற்கு இந்தியா}
  states: [Gujarat, Maharashtra, Goa, Dadra and Nagar Haveli and Daman and Diu]
- code: south
  name: {en: southern India, hi: दक्षिण भारत, ta: தென்னிந்தியா}
  states: [Karnataka, Telangana, Andhra Pradesh, Kerala, Lakshadweep, Andaman and Nicobar Islands]
- code: tamil_nadu
  name: {en: Tamil Nadu, hi: तमिलनाडु, ta: தமிழ்நாடு}
  states: [Tamil Nadu, Puducherry]
